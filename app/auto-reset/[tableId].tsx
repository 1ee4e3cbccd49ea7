export { AutoResetScreen as default } from '@/features/reset/AutoResetScreen'
