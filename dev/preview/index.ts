import '@expo/metro-runtime';

import { startApp } from '../../app/src/startApp';
import { createBrowserStandIns } from './createBrowserStandIns';
import './preview.css';
import { scaleText } from './scaleText';

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale !== null) scaleText(Number(fontScale));

void createBrowserStandIns().then(startApp);
