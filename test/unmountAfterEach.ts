import { cleanupAsync } from '@testing-library/react-native/pure';

// Testing Library's own hook yields to the event loop before it unmounts, which lets a
// pending response or FlashList's animation frame render outside `act`. This hook runs first.
afterEach(cleanupAsync);
