// Stands in for the phone app: signs the test consumer in, chooses a city and confirms the watch's code.
const SHANGHAI_CITY_ID = 1796236;
const apiUrl = new URLSearchParams(location.search).get('apiUrl');

async function requestJson(method, path, body, accessToken) {
  const response = await fetch(`${apiUrl}${path}`, {
    method,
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
  const { phone } = (await requestJson('GET', '/dev/accounts')).consumer;
  await requestJson('POST', '/auth/code/request', { phone });
  const { code } = await requestJson('GET', `/dev/sms?phone=${encodeURIComponent(phone)}`);
  const { accessToken, user } = await requestJson('POST', '/auth/code/verify', { phone, code });
  await requestJson('PATCH', '/me', { cityId: user.cityId ?? SHANGHAI_CITY_ID }, accessToken);
  await requestJson('POST', '/me/watches', { code: pairingCode }, accessToken);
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
