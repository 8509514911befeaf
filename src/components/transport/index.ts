export { AudioFailureBanner } from './AudioFailureBanner';
export { CountInButton } from './CountInButton';
export { LoopButton } from './LoopButton';
export { PlayButton } from './PlayButton';
export { PracticeButton } from './PracticeButton';
export { PracticeIndicator } from './PracticeIndicator';
export { TransportProvider } from './TransportProvider';
