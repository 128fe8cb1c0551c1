import {RECORDS} from '../../../../contract/records.js';
import {remember} from '../../../../contract/remember.js';

const column = (label, others, details) => ({
  label,
  headings: [label, ...others.split(/\s*,\s*/).filter(Boolean)],
  ...details,
});

// These are read into another column's field, and are not in a download.
const part = (label, others, details) =>
  column(label, others, {isPart: true, ...details});

// Not "Id", which other programs' files have with ids of their own.
const ID = column('Desk id', '', {type: 'key'});

const ADDRESS = {type: 'lines'};

/**
 * The three lists and their columns, by the field of records.js that each fills. A
 * column's usual headings come best first, and `type` names its reader in cells.js.
 */
export const SHEETS = {
  horses: {
    kind: 'horse',
    one: 'horse',
    needs: ['name', 'dam', 'id'],
    columns: {
      name: column(
        'Name',
        'Horse name, Horse, Name of horse, Registered name, Racing name, Racehorse, Horses name, Lot name, Animal',
      ),
      foalYear: column(
        'Foal year',
        `Year foaled, Foaling year, Year of birth, YOB, Birth year, Date of birth, DOB, Foaled,
        Foal date, Foaling date, Date foaled, Birth date, Born, Year born, Year`,
        {type: 'year'},
      ),
      sex: column('Sex', 'Gender, Horse sex', {type: 'sex'}),
      colour: column('Colour', 'Color, Col, Coat, Coat colour, Coat color'),
      sire: column('Sire', 'Sire name, Father, By'),
      dam: column('Dam', 'Dam name, Mother, Out of'),
      location: column(
        'Stable location',
        'Location, Box, Stall, Barn, Stabling, Stable, Yard, Box no, Box number, Paddock',
      ),
      status: column('Status', 'Horse status', {type: 'horseStatus'}),
      arrivedOn: column(
        'Arrived',
        'Arrived on, Arrival, Arrival date, Date arrived, Date in',
        {type: 'date'},
      ),
      leftOn: column(
        'Left',
        'Left on, Departure, Departure date, Date left, Date out, Departed',
        {type: 'date'},
      ),
      owner: column(
        'Owner',
        'Owner name, Owners, Client, Client name, Customer, Owned by, Shareholder',
      ),
      share: column(
        'Share',
        `%, Shares, Share percent, Share percentage, Percent, Percentage, Pct, Ownership,
        Ownership percent, Owner share, % owned, % share, Stake`,
        {type: 'share'},
      ),
      id: ID,
      ownerId: column('Owner desk id', '', {type: 'key'}),
    },
  },
  owners: {
    kind: 'owner',
    one: 'owner',
    needs: ['name', 'lastName', 'id'],
    columns: {
      name: column(
        'Name',
        `Owner name, Owner, Customer name, Customer, Client name, Client, Display name,
        Customer display name, Customer full name, Contact name, Full name, Contact, Company name, Company`,
      ),
      phone: column(
        'Phone',
        'Phone number, Phone numbers, Phone no, Telephone, Telephone number, Tel, Main phone, Work phone',
        {type: 'digits'},
      ),
      email: column('E-mail', 'Email address, Main email, Emails, Mail', {
        type: 'emails',
      }),
      noteEmails: column(
        'E-mails for notes',
        'Note emails, Notes email, Notes emails, Email for notes, CC email',
        {type: 'emails'},
      ),
      address1: column(
        'Address 1',
        `Address line 1, Address, PO address line 1, Billing address, Billing street, Street address,
        Street, Street 1, Postal address, SA address line 1`,
        ADDRESS,
      ),
      address2: column(
        'Address 2',
        'Address line 2, PO address line 2, Street 2, SA address line 2',
        ADDRESS,
      ),
      balance: column(
        'Balance',
        'Open balance, Balance due, Balance total, Outstanding, Amount due, Owing, Owes, They owe, Opening balance',
        {type: 'balance'},
      ),
      id: ID,
      firstName: part('First name', 'Forename, Given name'),
      lastName: part('Last name', 'Surname, Family name'),
      mobile: part('Mobile', 'Mobile number, Mobile phone, Cell, Cell phone', {
        type: 'digits',
      }),
      address3: part(
        'Address 3',
        'Address line 3, PO address line 3, SA address line 3',
        ADDRESS,
      ),
      address4: part(
        'Address 4',
        'Address line 4, PO address line 4, SA address line 4',
        ADDRESS,
      ),
      town: part(
        'Town',
        'City, PO city, Billing city, Suburb, Town/City, SA city',
      ),
      region: part(
        'Region',
        'County, State, Province, PO region, Billing state, SA region',
      ),
      postcode: part(
        'Postcode',
        'Postal code, PO postal code, Zip, Zip code, Billing zip, SA postal code',
      ),
      country: part('Country', 'PO country, Billing country, SA country'),
    },
  },
  items: {
    kind: 'chargeItem',
    one: 'item',
    needs: ['code', 'description'],
    columns: {
      // QuickBooks needs no SKU, and then knows an item by its name.
      code: column(
        'Code',
        'Item code, SKU, Product code, Charge code, Item number, Item no, Item, Product/Service name, Product/Service',
        {type: 'key'},
      ),
      description: column(
        'Description',
        'Item name, Product/Service name, Product/Service, Name, Item description, Sales description, Item, Service, Product',
      ),
      defaultRate: column(
        'Rate',
        `Default rate, Sales unit price, Sales price / rate, Sales price, Sale price, Selling price,
        Unit price, Price, Fee, Charge, Amount`,
        {type: 'rate'},
      ),
      status: column('Status', 'Active status', {type: 'itemStatus'}),
      accountCode: column(
        'Account code',
        'Sales account, Sales account code, Account, Nominal code, Nominal',
        {type: 'digits'},
      ),
      taxType: column(
        'Tax type',
        'Sales tax rate, Tax rate, Tax code, Sales tax code, VAT rate, VAT code',
      ),
    },
  },
};

export const LIST_NAMES = Object.keys(SHEETS);

/** The columns of a download, in order. */
export const downloadFields = list =>
  Object.keys(SHEETS[list].columns).filter(
    field => !SHEETS[list].columns[field].isPart,
  );

/** The columns that are fields of the list's own record, other than its key. */
export const recordFields = remember(list => {
  const {fields, key} = RECORDS[SHEETS[list].kind];
  return downloadFields(list).filter(field => field in fields && field !== key);
});
