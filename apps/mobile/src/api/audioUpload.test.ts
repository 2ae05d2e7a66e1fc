/** Follows a recording through the real client down to what React Native hands to the system. */
import NativeFormData from 'react-native/Libraries/Network/FormData';

const RECORDING = { uri: 'file:///recordings/1.m4a', name: '1.m4a', type: 'audio/mp4' };

function uploadRecording() {
  return new Promise((resolve) => {
    class RecordingRequest {
      headers = {};
      open() {}
      setRequestHeader(name, value) {
        this.headers[name.toLowerCase()] = value;
      }
      send(body) {
        resolve({ headers: this.headers, body });
      }
    }
    Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: RecordingRequest });
    // axios looks for XMLHttpRequest when it is loaded.
    jest.isolateModules(() => {
      const { createHttpApi } = jest.requireActual('./createHttpApi');
      void createHttpApi('http://127.0.0.1').transcribeAudio(RECORDING);
    });
  });
}

test('sends the recording as a file part named audio', async () => {
  const { body } = await uploadRecording();

  expect(body.getParts()).toEqual([
    {
      ...RECORDING,
      fieldName: 'audio',
      headers: {
        'content-disposition': 'form-data; name="audio"; filename="1.m4a"',
        'content-type': 'audio/mp4',
      },
    },
  ]);
});

test('leaves the content type to the system, which adds the multipart boundary', async () => {
  const { headers } = await uploadRecording();

  expect(headers).not.toHaveProperty('content-type');
});
