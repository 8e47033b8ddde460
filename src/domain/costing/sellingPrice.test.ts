import { buildBakeryLists, buildChannel, buildChannelPrice, buildRecords } from '@testing/builders';

import { createSellingPriceChange } from './priceChanges';

function setBreadPrice(lists) {
  return createSellingPriceChange(buildRecords(buildBakeryLists(lists)), 'bread', 'store', '12');
}

it('sets the base price when there is one channel', () => {
  expect(setBreadPrice({ channels: [buildChannel()] })).toEqual({
    action: 'update',
    type: 'item',
    id: 'bread',
    fields: { basePrice: '12' },
  });
});

it('sets the channel price when another channel shares the base price', () => {
  const change = setBreadPrice({ channels: [buildChannel(), buildChannel({ id: 'app' })] });

  expect(change).toMatchObject({ type: 'channelPrice', id: 'bread:store', payload: { price: '12' } });
});

it('sets the channel price when the only channel already has one', () => {
  const change = setBreadPrice({
    channels: [buildChannel()],
    channelPrices: [buildChannelPrice({ price: '11' })],
  });

  expect(change).toMatchObject({ type: 'channelPrice', id: 'bread:store', fields: { price: '12' } });
});
