import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { renderScreen } from '../../../../test/renderScreen';
import { FeedCard } from '../components/FeedCard';
import { createMediaAsset, createPaidPost } from './factories';

/** Swaps the item of one mounted card, as a list does when it recycles a row. */
function RecycledRow() {
  const [item, setItem] = useState(createPaidPost({ images: [createMediaAsset()] }));
  return (
    <>
      <FeedCard item={item} />
      <Button label="Recycle" onPress={() => setItem(createPaidPost({ id: 'post-2' }))} />
    </>
  );
}

describe('FeedCard', () => {
  it('resets the image view when a bought row is recycled for a locked post', () => {
    renderScreen(<RecycledRow />);

    fireEvent.press(screen.getByRole('button', { name: 'Recycle' }));

    expect(screen.UNSAFE_getAllByType(Image).map((image) => image.props.recyclingKey)).toEqual([
      '/media/media-2/blurred.webp',
    ]);
  });

  it('keeps a bought image out of the disk cache', () => {
    renderScreen(<RecycledRow />);

    expect(screen.UNSAFE_getByType(Image).props.cachePolicy).toBe('memory');
  });
});
