export { CreateScreen as default } from '../../src/components/create/CreateScreen'
