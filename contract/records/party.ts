import type {User} from './user';

/** An agent's names, copied to a record whose reader may not read their profile. Account deletion sets each copy to `null`. */
export type Party = Pick<User, 'name' | 'shop_name'>;

export function toParty({status, name, shop_name}: User): Party | null {
  return status === 'deleted' ? null : {name, shop_name};
}
