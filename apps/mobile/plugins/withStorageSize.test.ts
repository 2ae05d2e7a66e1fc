import withStorageSize from './withStorageSize';

test('sets the size of AsyncStorage in the Gradle properties', async () => {
  const { mods } = withStorageSize({ name: 'Meantime', slug: 'meantime' });

  const { modResults } = await mods.android.gradleProperties({ modResults: [], modRequest: {} });

  expect(modResults).toEqual([
    { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' },
  ]);
});
