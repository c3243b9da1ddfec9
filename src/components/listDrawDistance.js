/** How far beyond the screen a long list mounts rows. A search keystroke renders all of them. */
export const LIST_DRAW_DISTANCE = 150;
