/** Runs in the page. It follows the database's requests, short timers and changes to the screen. */
export function watchActivity() {
  if (window.activity) return;
  const SHORT_TIMER_MS = 500;
  const activity = (window.activity = {
    requests: new Set(),
    timers: new Set(),
    quietFrames: 0,
    /** Is shown each request to the database, and can hold it back to send later. */
    lets: (_request, _send) => true,
  });
  const stir = () => (activity.quietFrames = 0);

  const answered = ({ data }) => (activity.requests.delete(data.id), stir());
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    const send = () => {
      activity.requests.add(request.id);
      this.addEventListener('message', answered);
      postMessage.call(this, request);
    };
    if (activity.lets(request, send)) send();
  };

  const { setTimeout, clearTimeout } = window;
  window.setTimeout = function watched(work, delay = 0, ...rest) {
    const timer = setTimeout(() => (activity.timers.delete(timer), work(...rest)), delay);
    // Playwright's clock replaces this function, and then calls it without end to keep itself going.
    if (delay <= SHORT_TIMER_MS && window.setTimeout === watched) activity.timers.add(timer);
    return timer;
  };
  window.clearTimeout = (timer) => (activity.timers.delete(timer), clearTimeout(timer));

  new MutationObserver(stir).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
    attributes: true,
  });
}

function countQuietFrame() {
  const { activity } = window;
  const moving = document
    .getAnimations()
    // A spinner never ends.
    .some(({ playState, effect }) => playState === 'running' && effect.getTiming().iterations < 9);
  const loading = document.fonts.status === 'loading';
  const busy = activity.requests.size > 0 || activity.timers.size > 0 || moving || loading;
  activity.quietFrames = busy ? 0 : activity.quietFrames + 1;
  return activity.quietFrames > 3;
}

/** Waits until the database has answered and nothing has moved for three frames. */
export async function atRest(page) {
  await page.evaluate(watchActivity);
  await page.evaluate(() => (window.activity.quietFrames = 0));
  await page.waitForFunction(countQuietFrame);
}
