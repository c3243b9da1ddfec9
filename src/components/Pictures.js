import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {Image, View} from 'react-native';
import {useBusinessStore} from '../hooks/stores';
import {Initials} from './Tiles';

/** A picture at a `/media/...` address. It shows `placeholder` until the file is on the phone. */
export const MediaImage = observer(function MediaImage({
  url,
  placeholder,
  style,
  ...props
}) {
  const {media, sync} = useBusinessStore();
  const uri = url && media.getUri(url);
  const isMissingWhileOnline = !uri && sync.isOnline;

  useEffect(() => {
    if (url) {
      media.load(url);
    }
  }, [isMissingWhileOnline, media, url]);

  if (!uri) {
    return placeholder ?? <View style={style} />;
  }
  return <Image source={{uri}} style={style} {...props} />;
});

/** A product's thumbnail, or the initials of `name`. `style` may stretch it beyond `size`. */
export const ProductPicture = observer(function ProductPicture({
  productId,
  name,
  size = 52,
  style,
}) {
  const {products} = useBusinessStore();
  const shape = {
    width: size,
    height: size,
    borderRadius: Math.min(size * 0.24, 16),
  };
  return (
    <MediaImage
      aria-hidden
      url={products.get(productId)?.thumbnailUrl}
      style={[shape, style]}
      placeholder={
        <Initials
          name={name}
          size={size}
          isRound={false}
          style={[shape, style]}
        />
      }
    />
  );
});
