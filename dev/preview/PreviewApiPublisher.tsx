import { useEffect } from 'react'
import { useStores } from '../../src/context/StoresContext'
import { addSamples } from '../samples/addSamples'
import type { BrowserServices } from '../services/browserServices'
import { publishPreviewApi } from './previewApi'
import type { SimulatedDevice } from './simulatedDevice'

interface PreviewApiPublisherProps {
  device: SimulatedDevice
  services: BrowserServices
}

export function PreviewApiPublisher({ device, services }: PreviewApiPublisherProps): null {
  const { draft } = useStores()

  useEffect(() => {
    publishPreviewApi({ device, files: services.files, addSamples: () => addSamples(services.pickers, draft) })
  }, [device, draft, services])

  return null
}
