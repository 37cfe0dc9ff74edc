import { buildLogin } from './buildLogin';
import type { LoginFixture } from './fixtures';
import type { Account, Entity, Login } from './model';

export interface LoginSummary {
  id: string;
  description: string;
}

export interface LoginDefinition extends LoginSummary {
  createFixture(nowMs: number): Omit<LoginFixture, 'id'>;
}

/** Builds the dataset of a login on first use. */
export class LoginStore {
  private readonly logins = new Map<string, Login>();

  constructor(
    private readonly definitions: readonly LoginDefinition[],
    private readonly getNowMs: () => number,
  ) {}

  listSummaries(): LoginSummary[] {
    const addedIds = [...this.logins.keys()].filter((id) => !this.definitions.some((item) => item.id === id));
    return [
      ...this.definitions.map(({ id, description }) => ({ id, description })),
      ...addedIds.map((id) => ({ id, description: 'Added by a test' })),
    ];
  }

  addLogin(fixture: LoginFixture): Login {
    const login = buildLogin(fixture, this.getNowMs());
    this.logins.set(login.id, login);
    return login;
  }

  getLogin(loginId: string): Login {
    const login = this.logins.get(loginId);
    if (login) return login;
    const definition = this.definitions.find(({ id }) => id === loginId);
    if (!definition) throw new RangeError(`loginId must name a login, received ${loginId}`);
    return this.addLogin({ id: loginId, ...definition.createFixture(this.getNowMs()) });
  }

  getAccount(accountId: string): Account {
    for (const login of this.iterateLogins()) {
      const account = login.accounts.get(accountId);
      if (account) return account;
    }
    throw new RangeError(`accountId must name an account, received ${accountId}`);
  }

  getEntity(entityId: string): { login: Login; entity: Entity } {
    for (const login of this.iterateLogins()) {
      const entity = login.entities.get(entityId);
      if (entity) return { login, entity };
    }
    throw new RangeError(`entityId must name a campaign, ad group or ad, received ${entityId}`);
  }

  clear(): void {
    this.logins.clear();
  }

  /** Yields the built logins first, so that a lookup builds another dataset only after a miss. */
  private *iterateLogins(): Generator<Login> {
    yield* [...this.logins.values()].reverse();
    for (const { id } of this.definitions) yield this.getLogin(id);
  }
}
