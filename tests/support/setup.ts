import { configure } from '@testing-library/react-native';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 15_000 });
