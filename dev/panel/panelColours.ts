/** The panel is outside the app's tree, so it has no theme. Its look sets it apart from the app. */
export const PANEL_COLOURS = {
  background: '#10151F',
  control: '#263044',
  selected: '#7CC4FF',
  onSelected: '#10151F',
  text: '#F2F5FA',
  mutedText: '#A9B4C7',
  errorText: '#FF9A90',
};
