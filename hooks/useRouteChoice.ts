import { router, useLocalSearchParams } from 'expo-router';

/** One of `values`, held in the route parameter `name`. It defaults to the first value. */
export function useRouteChoice<Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
) {
  const parameter = useLocalSearchParams()[name];
  const choice = values.find((value) => value === parameter) ?? values[0];
  const setChoice = (value: Value) => router.setParams({ [name]: value });
  return [choice, setChoice] as const;
}
