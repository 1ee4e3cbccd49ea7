import * as z from 'zod/mini'
import { MAX_NAME_LENGTH } from '@/domain/limits'
import { countCharacters, toSingleLine } from '@/domain/text'
import { i18n } from '@/i18n'

/** A name as typed in a form. Parsing trims it, and each error message is text for the user. */
export const nameSchema = z.string().check(
  z.overwrite(toSingleLine),
  z.minLength(1, { error: () => i18n.t('common.nameRequired') }),
  z.refine((name) => countCharacters(name) <= MAX_NAME_LENGTH, {
    error: () => i18n.t('common.textTooLong', { maxLength: MAX_NAME_LENGTH }),
  }),
)
