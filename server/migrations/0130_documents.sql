create table documents (
  -- Chosen by the client, so that starting an upload can be repeated.
  id uuid primary key,
  uploader_user_id uuid not null references users,
  -- Null for a KYC photo until a submission attaches it to its member.
  owner_user_id uuid references users,
  child_id uuid references children,
  kind text not null check (kind in ('id', 'selfie', 'birthCert')),
  total_bytes integer not null check (total_bytes > 0),
  bytes_uploaded integer not null default 0 check (bytes_uploaded between 0 and total_bytes),
  upload_state text not null generated always as (
    case when bytes_uploaded = total_bytes then 'uploaded' else 'started' end
  ) stored,
  sha256 text not null,
  media_type text check (media_type in ('image/jpeg', 'image/png', 'application/pdf')),
  scan_status text not null default 'pending' check (scan_status in ('pending', 'clean', 'rejected')),
  -- When the last chunk arrived or a scan was last retried.
  updated_at timestamptz not null,
  created_at timestamptz not null,
  check ((kind = 'birthCert') = (child_id is not null)),
  check (scan_status = 'pending' or bytes_uploaded = total_bytes)
);
create index documents_by_uploader on documents (uploader_user_id, created_at);
create index documents_by_child on documents (child_id, created_at) where child_id is not null;
create index documents_unfinished on documents (updated_at)
  where upload_state = 'started' or owner_user_id is null;
create index documents_unscanned on documents (updated_at)
  where upload_state = 'uploaded' and scan_status = 'pending';

create table document_chunks (
  document_id uuid not null references documents on delete cascade,
  byte_offset integer not null,
  encrypted_content bytea not null,
  primary key (document_id, byte_offset)
);
-- Ciphertext does not compress.
alter table document_chunks alter encrypted_content set storage external;
