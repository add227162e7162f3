import '../global.css';

export { RootLayout as default } from '@/features/shell/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RouteErrorScreens';
