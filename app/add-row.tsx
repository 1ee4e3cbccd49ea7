export { AddRowScreen as default } from '@/features/voice/AddRowScreen'
