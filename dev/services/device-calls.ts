export interface DeviceCall {
  method: string;
  argument: string;
}

declare global {
  interface Window {
    /** What the app handed to the system, oldest first. Browser tests read it. */
    deviceCalls?: DeviceCall[];
  }
}

export function recordDeviceCall(method: string, argument: string): void {
  (window.deviceCalls ??= []).push({ method, argument });
}
