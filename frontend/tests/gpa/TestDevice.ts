import { GpaReplica, type GpaServer } from '../../stores/gpa/GpaReplica';
import { createId } from './records';

export type Fault = 'none' | 'request_lost' | 'response_lost' | 'killed_before_write';

/** A replica with in-memory storage, and a connection whose next sync can fail in a chosen way. */
export class TestDevice {
  replica: GpaReplica;
  storedText: string | null = null;
  isStorageFull = false;
  private fault: Fault = 'none';

  constructor(private readonly server: GpaServer | null) {
    this.replica = this.createReplica();
  }

  async restart() {
    await this.replica.close();
    this.replica = this.createReplica();
    await this.replica.load();
    return this;
  }

  async sync(fault: Fault = 'none') {
    this.fault = fault;
    await this.replica.sync();
    this.fault = 'none';
    if (fault === 'killed_before_write') await this.restart();
  }

  private createReplica() {
    const { server } = this;
    return new GpaReplica({
      canSendEdits: () => true,
      createId,
      initialScale: '4.0',
      storage: {
        read: async () => this.storedText,
        write: async (text) => {
          if (this.isStorageFull) throw new Error('storage is full');
          if (this.fault !== 'killed_before_write') this.storedText = text;
        },
      },
      server: server && {
        fetchRecord: () => this.transmit(() => server.fetchRecord()),
        sendEdits: (edits) => this.transmit(() => server.sendEdits(edits)),
      },
    });
  }

  private async transmit<Body>(sendRequest: () => Promise<Body>) {
    if (this.fault === 'request_lost') throw new Error('request lost');
    const body = await sendRequest();
    if (this.fault === 'response_lost') throw new Error('response lost');
    return body;
  }
}

export function startDevice(server: GpaServer | null) {
  return new TestDevice(server).restart();
}
