import { readdirSync } from 'node:fs';
import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { JSDOM, VirtualConsole } from 'jsdom';
import { register } from 'tsx/esm/api';

const TESTING_DIRECTORY = new URL('../../../server/testing/', import.meta.url);

register();

async function importServerHelpers() {
  const fileNames = readdirSync(TESTING_DIRECTORY).filter((fileName) => fileName.endsWith('.ts'));
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, TESTING_DIRECTORY))));
  return Object.assign({}, ...modules);
}

/** Runs the real server outside Jest's sandbox, and gives the sandbox a working network. */
export default class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.serverHelpers = await importServerHelpers();
    await this.serverHelpers.startTestServer();
    this.window = new JSDOM('', {
      url: this.serverHelpers.getTestServer().url,
      virtualConsole: new VirtualConsole(),
    }).window;
    Object.assign(this.global, {
      serverHelpers: this.serverHelpers,
      XMLHttpRequest: this.window.XMLHttpRequest,
      WebSocket: this.window.WebSocket,
    });
  }

  async teardown() {
    this.window.close();
    await this.serverHelpers.stopTestServer();
    await super.teardown();
  }
}
