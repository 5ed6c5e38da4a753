import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { Keyboard, View } from 'react-native'
import { useConfirm } from '../../context/ConfirmContext'
import { useStores } from '../../context/StoresContext'
import { useStoreState } from '../../hooks/useStoreState'
import { countCharacters } from '../../lib/text'
import { feedbackFormSchema, MAX_MESSAGE_LENGTH } from '../../settings/feedback'
import { goBack } from '../navigation/goBack'
import { Header } from '../navigation/Header'
import { HeaderButton } from '../navigation/HeaderButton'
import { Button } from '../ui/Button'
import { FormTextField } from '../ui/FormTextField'
import { Notice, type NoticeTone } from '../ui/Notice'
import { NoticeArea } from '../ui/NoticeArea'
import { Screen } from '../ui/Screen'
import { Text } from '../ui/Text'

interface FeedbackNotice {
  tone: NoticeTone
  message: string
}

// Neither the mail composer nor the share sheet reports whether the message was delivered.
const OPENED_NOTICE: FeedbackNotice = { tone: 'info', message: 'Your message stays here until you clear it.' }
const FAILED_NOTICE: FeedbackNotice = { tone: 'danger', message: 'Couldn’t open an app for your message. Try again.' }

export function FeedbackScreen(): ReactElement {
  const { settings } = useStores()
  const confirm = useConfirm()
  const feedback = useStoreState(settings, (state) => state.feedback)
  const [notice, setNotice] = useState<FeedbackNotice | null>(null)
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: feedback
  })
  const hasText = feedback.message !== '' || feedback.contact !== ''

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => void settings.updateFeedback({ ...values }) }),
    [settings, subscribe]
  )

  async function openExternalApp(task: () => Promise<void>): Promise<void> {
    Keyboard.dismiss()
    setNotice(null)
    try {
      await task()
      setNotice(OPENED_NOTICE)
    } catch {
      setNotice(FAILED_NOTICE)
    }
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear your feedback?',
      message: 'This removes the message and contact you typed here.',
      confirmLabel: 'Clear',
      isDestructive: true
    })
    if (!isConfirmed) return
    reset({ message: '', contact: '' })
    setNotice(null)
  }

  const sendFeedback = handleSubmit((form) => openExternalApp(() => settings.sendFeedback(form)))
  const shareFeedback = handleSubmit((form) => openExternalApp(() => settings.shareFeedback(form)))

  const clearButton = hasText && <HeaderButton label="Clear" onPress={confirmClear} />
  const footer = (
    <>
      <NoticeArea>{notice && <Notice {...notice} onDismiss={() => setNotice(null)} />}</NoticeArea>
      <View className="flex-row flex-wrap gap-2">
        <Button label="Share instead" variant="secondary" className="grow" onPress={shareFeedback} />
        <Button label="Send" icon="send" className="grow-[3]" onPress={sendFeedback} />
      </View>
    </>
  )

  return (
    <Screen header={<Header title="Send feedback" onBack={goBack} actions={clearButton} />} footer={footer}>
      <FormTextField
        control={control}
        name="message"
        label="Message"
        placeholder="What would make Reelknit better?"
        counter={`${countCharacters(feedback.message.trim())} / ${MAX_MESSAGE_LENGTH}`}
        multiline
      />
      <FormTextField
        control={control}
        name="contact"
        label="Contact (optional)"
        placeholder="Where we can reply"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Text variant="caption">
        Send opens your mail app with this message and the app version, so you can check it first.
      </Text>
    </Screen>
  )
}
