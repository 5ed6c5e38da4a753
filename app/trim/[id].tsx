export { TrimScreen as default } from '../../src/components/trim/TrimScreen'
