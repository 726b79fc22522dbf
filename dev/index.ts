import {startApp} from '../navigation/startApp';
import {createDevServices} from './devServices';
import {createSampleSeed} from './sampleSeed';

startApp(createDevServices({seed: createSampleSeed()}));
