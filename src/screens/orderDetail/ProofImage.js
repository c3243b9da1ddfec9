import {useEffect, useState} from 'react';
import {Image} from 'react-native';
import {MediaImage} from '../../components';
import {useServices} from '../../hooks/stores';

/** A proof's picture: its local file until it is uploaded, then the server's. */
export function ProofImage({proof, isFullSize, placeholder, ...imageProps}) {
  if (proof.filePath) {
    return (
      <LocalImage
        filePath={proof.filePath}
        placeholder={placeholder}
        {...imageProps}
      />
    );
  }
  const thumbnail = (
    <MediaImage
      url={proof.thumbnailUrl}
      placeholder={placeholder}
      {...imageProps}
    />
  );
  return isFullSize ? (
    <MediaImage url={proof.photoUrl} placeholder={thumbnail} {...imageProps} />
  ) : (
    thumbnail
  );
}

function LocalImage({filePath, placeholder, ...imageProps}) {
  const {files} = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    files.getFileUri(filePath).then(setUri, () => setUri(null));
  }, [filePath, files]);
  return uri ? <Image source={{uri}} {...imageProps} /> : placeholder;
}
