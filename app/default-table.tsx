export { DefaultTableScreen as default } from '@/features/settings/DefaultTableScreen'
