import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { renderApp } from './support/renderApp';
import { server } from './support/server';

/** A request that starts after any response has arrived is never sent. */
function blockRequestsAfterFirstResponse() {
  const { send } = XMLHttpRequest.prototype;
  let hasResponse = false;
  jest.spyOn(XMLHttpRequest.prototype, 'send').mockImplementation(function (body) {
    if (!hasResponse) {
      this.addEventListener('load', () => (hasResponse = true));
      send.call(this, body);
    }
  });
}

afterEach(() => jest.mocked(XMLHttpRequest.prototype.send).mockRestore?.());

it('shows merchants on Home after one round of requests', async () => {
  await server.createMerchant();
  const user = await server.createUser();
  blockRequestsAfterFirstResponse();

  await renderApp('/', { user });

  expect(await screen.findAllByText('Pepper House')).not.toHaveLength(0);
});

it('shows the deals and reviews of a merchant after one round of requests', async () => {
  const { merchant } = await server.createDeal({ title: 'Dinner for two' });
  const review = await server.createPublishedReview(merchant);
  const user = await server.createUser();
  blockRequestsAfterFirstResponse();

  await renderApp(`/merchants/${merchant.id}`, { user });

  expect(await screen.findByText('Dinner for two')).toBeOnTheScreen();
  expect(screen.getByText(review.text)).toBeOnTheScreen();
});

it('mounts at most 100 rows of 1,000 search results', async () => {
  for (let index = 0; index < 1000; index++) {
    await server.createMerchant({ nameEn: `Shop ${index}` });
  }
  await renderApp('/search');
  await screen.findAllByText(/^Shop /);
  const getList = () => screen.UNSAFE_getByType(FlatList);

  for (let rowCount = 40; rowCount <= 1000; rowCount += 20) {
    fireEvent(getList(), 'endReached');
    await waitFor(() => expect(getList().props.data).toHaveLength(rowCount));
  }

  expect(screen.getAllByText(/^Shop /).length).toBeLessThanOrEqual(100);
});
