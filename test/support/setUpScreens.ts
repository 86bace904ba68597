// Loaded here, so that it unmounts the app after every test of a batch.
import '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { Dimensions } from 'react-native';

// Jest lays nothing out, so the list is told that it has a tall screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 70 }),
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The server shares these globals with the app, and Expo's decoder reads only UTF-8.
globalThis.TextDecoder = runInThisContext('TextDecoder');

// React Native's stand-in has its text at twice the size, which would give the layout for large text.
const smallPhone = { width: 360, height: 640, scale: 2, fontScale: 1 };
Dimensions.set({ window: smallPhone, screen: smallPhone });

// React notes a stack for each element that it draws, and Jest makes stacks a hundred calls deep.
Error.stackTraceLimit = 10;

// The app talks to a real server, so its updates arrive outside `act`, as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A chart goes on fading in after its screen has gone. Its frames must end before the test file does.
afterAll(async () => {
  const lastFrame = new Promise(requestAnimationFrame);
  globalThis.requestAnimationFrame = () => 0;
  await lastFrame;
});
