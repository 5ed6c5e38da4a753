export { VideoDetailScreen as default } from '../../src/components/detail/VideoDetailScreen'
