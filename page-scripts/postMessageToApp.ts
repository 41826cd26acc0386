declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
  }
}

export function postMessageToApp<Message>(message: Message): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(message));
}
