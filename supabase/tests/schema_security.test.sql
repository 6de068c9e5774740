-- Catalog-level invariants. Each query returns the objects that violate one rule.
begin;
select plan(9);

create temporary view app_tables as
select class.oid, class.oid::regclass::text as name, namespace.nspname as schema_name, class.relrowsecurity as has_rls
from pg_class class
join pg_namespace namespace on namespace.oid = class.relnamespace
where namespace.nspname in ('public', 'private') and class.relkind = 'r';

create temporary view app_functions as
select proc.oid, proc.oid::regprocedure::text as name, proc.prosecdef as is_security_definer, proc.proconfig as settings
from pg_proc proc
join pg_namespace namespace on namespace.oid = proc.pronamespace
where namespace.nspname in ('public', 'private')
  and not exists (select from pg_depend where objid = proc.oid and deptype = 'e');

create temporary view client_roles as
select unnest(array['anon', 'authenticated']) as role_name;

select isnt_empty('select name from app_tables', 'the migrations created tables');

select isnt_empty('select name from app_functions', 'the migrations created functions');

select is_empty('select name from app_tables where not has_rls', 'every table has row-level security enabled');

select is_empty(
  $$
    select name, role_name from app_tables, client_roles
    where schema_name = 'private' and has_table_privilege(role_name, oid, 'select, insert, update, delete')
  $$,
  'client roles have no privilege on tables in the private schema'
);

select is_empty(
  $$ select name, role_name from app_tables, client_roles where has_table_privilege(role_name, oid, 'truncate') $$,
  'client roles cannot truncate a table, which would bypass row-level security'
);

select is_empty(
  $$ select name from app_tables where has_table_privilege('anon', oid, 'insert, update, delete') $$,
  'the anon role cannot write to any table'
);

select is_empty(
  $$ select name from app_functions where has_function_privilege('public', oid, 'execute') $$,
  'no function keeps the default execute grant to PUBLIC'
);

select is_empty(
  $$
    select name from app_functions
    where is_security_definer and not exists (select from unnest(settings) setting where setting like 'search_path=%')
  $$,
  'every security definer function sets search_path'
);

select is_empty(
  'select id from storage.buckets where public or file_size_limit is null or allowed_mime_types is null',
  'every storage bucket is private and limits file size and MIME type'
);

select * from finish();
rollback;
