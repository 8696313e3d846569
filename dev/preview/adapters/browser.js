const POLL_INTERVAL_MS = 200;
const RETURN_URL = `${window.location.origin}/payment-setup.html`;

function hasReturned(popup) {
  try {
    return popup.location.href.startsWith(RETURN_URL);
  } catch {
    // Reading the location throws while the popup shows another origin.
    return false;
  }
}

export const browser = {
  returnUrl: RETURN_URL,

  async openSession(url) {
    const popup = window.open(url, '_blank', 'width=420,height=720');
    while (popup && !popup.closed) {
      if (hasReturned(popup)) {
        popup.close();
        return true;
      }
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    return false;
  },
};
