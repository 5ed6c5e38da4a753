export { FeedbackScreen as default } from '../src/components/settings/FeedbackScreen'
