import type { FileSharing } from '../../src/services/fileSharing';

export class FakeFileSharing implements FileSharing {
  readonly sharedFiles: { fileName: string; json: string }[] = [];

  async shareJsonFile(fileName: string, json: string): Promise<void> {
    this.sharedFiles.push({ fileName, json });
  }
}
