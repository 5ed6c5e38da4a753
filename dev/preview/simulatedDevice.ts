export interface DeviceConditions {
  isAccessDenied: boolean
  isSpaceLow: boolean
  isMailAppMissing: boolean
  isInBackground: boolean
}

/** Something that a phone would show outside the app, such as the mail composer. */
export interface SystemRequest {
  title: string
  detail?: string
}

interface DeviceState {
  conditions: DeviceConditions
  /** Oldest first. */
  requests: SystemRequest[]
}

type DeviceEventName = 'change' | 'appstatechange'

/** The state of the phone around the app. The control panel changes it, and the services read it. */
export class SimulatedDevice {
  private readonly events = new EventTarget()
  private state: DeviceState = {
    conditions: {
      isAccessDenied: false,
      isSpaceLow: false,
      isMailAppMissing: false,
      isInBackground: false
    },
    requests: []
  }

  getState(): DeviceState {
    return this.state
  }

  /** Returns the unsubscribe function. */
  addListener(eventName: DeviceEventName, listener: () => void): () => void {
    this.events.addEventListener(eventName, listener)
    return () => this.events.removeEventListener(eventName, listener)
  }

  hasCondition(name: keyof DeviceConditions): boolean {
    return this.state.conditions[name]
  }

  setCondition(name: keyof DeviceConditions, isActive: boolean): void {
    this.updateState({ conditions: { ...this.state.conditions, [name]: isActive } })
    // On a phone, access changes in the system settings, after which the user returns to the app.
    if (name === 'isInBackground' || name === 'isAccessDenied') {
      this.events.dispatchEvent(new Event('appstatechange'))
    }
  }

  addAppStateListener(listener: (isForeground: boolean) => void): () => void {
    return this.addListener('appstatechange', () => listener(!this.hasCondition('isInBackground')))
  }

  logRequest(request: SystemRequest): void {
    this.updateState({ requests: [...this.state.requests, request] })
  }

  private updateState(changes: Partial<DeviceState>): void {
    this.state = { ...this.state, ...changes }
    this.events.dispatchEvent(new Event('change'))
  }
}
