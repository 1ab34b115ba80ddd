const RETRY_DELAY_MS = 3000;
const getElement = (id) => document.getElementById(id);
const settings = getElement('status').dataset;

/* The server does not know the reader's time zone, so it renders ages and this renders times. */
function formatTime(element) {
  const language = document.documentElement.lang;
  const locale = navigator.languages.find((tag) => tag.startsWith(language)) || language;
  element.textContent = new Date(element.dateTime).toLocaleTimeString(locale, {
    timeStyle: 'short',
  });
}

function showProgress({ version, seenAt, reply }) {
  settings.version = version;
  if (seenAt && getElement('seen').hidden) {
    const time = getElement('seen').lastChild;
    time.dateTime = seenAt;
    formatTime(time);
    getElement('seen').hidden = false;
  }
  if (reply) {
    getElement('reply').lastChild.textContent = reply;
    getElement('reply').hidden = false;
    getElement('waiting').hidden = true;
  }
}

async function pollProgress() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), settings.pollSeconds * 1000);
  getElement('check').hidden = true;
  getElement('waiting').hidden = !getElement('reply').hidden;
  while (!controller.signal.aborted) {
    try {
      const response = await fetch(`${settings.pollUrl}&version=${settings.version}`, {
        signal: controller.signal,
      });
      if (response.status === 404) return location.reload();
      if (!response.ok) throw new Error(`status=${response.status}`);
      showProgress(await response.json());
    } catch {
      if (controller.signal.aborted) break;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
  getElement('waiting').hidden = true;
  getElement('check').hidden = false;
}

document.querySelectorAll('time[datetime]').forEach(formatTime);
pollProgress();
