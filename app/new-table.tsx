export { NewTableScreen as default } from '@/features/tables/NewTableScreen'
