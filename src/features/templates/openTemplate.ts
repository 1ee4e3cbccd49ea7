import { router } from 'expo-router'

export function openTemplate(templateId: string): void {
  router.navigate({ pathname: '/template/[templateId]', params: { templateId } })
}
