function requireVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set; globalSetup.ts sets it before tests run`);
  return value;
}

export const getApiUrl = () => requireVariable('E2E_API_URL');
export const getPreviewUrl = () => requireVariable('E2E_PREVIEW_URL');
