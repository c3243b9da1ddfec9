import {IconTile, Initials} from './Tiles';

export function CustomerAvatar({name, size}) {
  return name ? (
    <Initials name={name} size={size} />
  ) : (
    <IconTile icon="account-outline" tone="grey" size={size} isRound />
  );
}
