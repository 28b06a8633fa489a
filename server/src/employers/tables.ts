export interface EmployerLinkTable {
  id: string;
  employerId: string;
  memberId: string;
  endedAt: Date | null;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    employers: { id: string; name: string; createdAt: Date };
    employerLinks: EmployerLinkTable;
  }
}
