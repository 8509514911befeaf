import Columns2 from 'lucide-react-native/icons/columns-2';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Hash from 'lucide-react-native/icons/hash';
import ListMusic from 'lucide-react-native/icons/list-music';

/** `key` names a boolean of `exportSettings`. */
export const PAGE_OPTIONS = [
  {
    key: 'isCompact',
    label: 'Compact',
    description: 'Shortens repeats and rests',
    icon: FoldHorizontal,
  },
  { key: 'showCounts', label: 'Counts', description: '“1 e & a” under the notes', icon: Hash },
  { key: 'showDrumKey', label: 'Drum key', description: 'Names the pieces used', icon: ListMusic },
  {
    key: 'hasTwoMeasuresPerSystem',
    label: 'Two measures per line',
    description: 'More room for exercises',
    icon: Columns2,
  },
] as const;
