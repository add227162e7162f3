export { createPage, createProblem, holdAllRequests, stubApi, type StubRequest } from './apiStub';
export { device, QueryProvider, renderRoute, signInAs, startApp, stopApp } from './app';
export { createUser } from './factories';
export { createProperty } from './propertyFactory';
export { countOpenSockets, emitSocketEvent } from './fakeSocket';
