// Stands in for the phone app: signs the test consumer in and confirms the watch's code.
const apiUrl = new URLSearchParams(location.search).get('apiUrl');

async function requestJson(path, body, accessToken) {
  const response = await fetch(`${apiUrl}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...(accessToken && { Authorization: `Bearer ${accessToken}` }) },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.error.message);
  }
  return result;
}

async function pairTestConsumer(pairingCode) {
  const { phone } = (await requestJson('/dev/accounts')).consumer;
  await requestJson('/auth/code/request', { phone });
  const { code } = await requestJson(`/dev/sms?phone=${encodeURIComponent(phone)}`);
  const { accessToken } = await requestJson('/auth/code/verify', { phone, code });
  await requestJson('/me/watches', { code: pairingCode }, accessToken);
}

document.querySelector('form').addEventListener('submit', async (event) => {
  event.preventDefault();
  const output = document.querySelector('output');
  try {
    await pairTestConsumer(event.target.elements.code.value);
    output.value = 'Paired';
  } catch (error) {
    output.value = error.message;
  }
});
