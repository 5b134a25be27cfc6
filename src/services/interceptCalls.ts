type Service = Record<string, unknown>;
type Method = (...args: unknown[]) => unknown;

/** Returns the result that the caller receives. `runCall` performs the original call. */
export type CallInterceptor = (
  runCall: () => unknown,
  serviceName: string,
  methodName: string,
  args: unknown[],
) => unknown;

function mapValues(source: object, convert: (value: unknown, key: string) => unknown): object {
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, convert(value, key)]),
  );
}

/** Returns a copy of `services` in which every method of every service runs through `interceptor`. */
export function interceptCalls<Services extends object>(
  services: Services,
  interceptor: CallInterceptor,
): Services {
  function wrapService(service: Service, serviceName: string): object {
    return mapValues(service, (member, methodName) => {
      if (typeof member !== 'function') return member;
      return (...args: unknown[]) =>
        interceptor(() => (service[methodName] as Method)(...args), serviceName, methodName, args);
    });
  }

  // A view component is a function, and is not a service.
  return mapValues(services, (service, serviceName) =>
    typeof service === 'object' ? wrapService(service as Service, serviceName) : service,
  ) as Services;
}
