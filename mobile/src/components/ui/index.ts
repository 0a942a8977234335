/** The primitives. They know the theme and nothing else. */

export * from './Button';
export * from './Card';
export * from './Choice';
export * from './Column';
export * from './EmptyState';
export * from './FilterPills';
export * from './Icon';
export * from './IconButton';
export * from './ListRow';
export * from './Notice';
export * from './Placeholder';
export * from './Screen';
export * from './ScreenHeader';
export * from './ScreenScroll';
export * from './SearchField';
export * from './Section';
export * from './Select';
export * from './Sheet';
export * from './Stack';
export * from './TextField';
export * from './TextLink';
export * from './ToastOutlet';
export * from './Touch';
export * from './TwoWaySwitch';
export * from './Type';
export * from './webOnly';
