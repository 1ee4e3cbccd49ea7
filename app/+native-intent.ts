export { redirectSystemPath } from '@/features/links/redirectSystemPath'
