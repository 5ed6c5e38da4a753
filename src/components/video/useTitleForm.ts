import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { titleSchema } from '../../library/model'

const titleFormSchema = z.object({ title: titleSchema })

export type TitleForm = z.infer<typeof titleFormSchema>

export function useTitleForm(initialTitle: string): UseFormReturn<TitleForm> {
  return useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: initialTitle },
    mode: 'onChange'
  })
}
