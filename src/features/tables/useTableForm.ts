import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import * as z from 'zod/mini'
import { PALETTE_COLORS } from '@/domain/palette'
import { nameSchema } from '@/lib/nameSchema'

const tableFormSchema = z.object({
  name: nameSchema,
  icon: z.string(),
  color: z.enum(PALETTE_COLORS),
})

export type TableFormValues = z.infer<typeof tableFormSchema>

/** When the given values change, each field that the user has not edited follows them. */
export function useTableForm({
  name,
  icon,
  color,
}: TableFormValues): UseFormReturn<TableFormValues> {
  return useForm({
    resolver: zodResolver(tableFormSchema),
    values: { name, icon, color },
    resetOptions: { keepDirtyValues: true },
  })
}
