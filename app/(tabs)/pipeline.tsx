export { PipelineScreen as default } from '@/features/pipeline/PipelineScreen';
