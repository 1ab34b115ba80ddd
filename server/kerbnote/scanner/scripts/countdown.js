const countdown = document.getElementById('countdown');
const deadline = Date.now() + countdown.dataset.seconds * 1000;

function updateCountdown() {
  const seconds = Math.max(0, Math.ceil((deadline - Date.now()) / 1000));
  countdown.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  document.querySelector('button').disabled = seconds > 0;
  if (seconds > 0) setTimeout(updateCountdown, 250);
}

updateCountdown();
