import '@expo/metro-runtime';

import { startApp } from '../../app/src/startApp';
import { createBrowserStandIns } from './createBrowserStandIns';
import './preview.css';

void createBrowserStandIns().then(startApp);
