function stopPlayback({ target }: Event) {
  if (!(target instanceof HTMLMediaElement)) return;
  target.muted = true;
  target.pause();
}

/** Keeps a page that the user cannot see from opening dialogs or windows and playing media. */
export function suppressInterruptions(): void {
  window.alert = () => {};
  window.confirm = () => false;
  window.prompt = () => null;
  window.print = () => {};
  window.open = () => null;
  window.addEventListener('play', stopPlayback, { capture: true });
}
