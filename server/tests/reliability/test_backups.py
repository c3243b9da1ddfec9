"""The backup and restore procedures of docs/deployment.md."""

import re
import shutil
import subprocess

from tests.reliability.deployment import GUIDE_PATH
from tests.reliability.workload import Workload
from tests.support.clusters import create_cluster_directory
from tests.support.factories import create_sale, get_error, list_orders, read_json
from tests.support.processes import wait_until


def copy_media(source_directory, target_directory):
    subprocess.run(["cp", "-a", f"{source_directory}/.", target_directory], check=True)


def replace_epochs(postgres):
    postgres.execute(re.search(r"UPDATE business SET [^']+", GUIDE_PATH.read_text())[0])


def dump_database(postgres):
    dump_path = postgres.directory / "jualan.dump"
    postgres.run_tool("pg_dump", "--format=custom", f"--file={dump_path}", "jualan")
    return dump_path


def restore_dump(postgres, dump_path):
    postgres.run_tool("dropdb", "--force", "jualan")
    postgres.run_tool("createdb", "jualan")
    postgres.run_tool("pg_restore", "--single-transaction", "--dbname=jualan", dump_path)
    replace_epochs(postgres)
    postgres.wait_for_listener()


def enable_archiving(postgres):
    segment_path = create_cluster_directory(postgres.directory / "wal") / "%f.gz"
    postgres.append_settings(
        archive_mode="on",
        archive_command=f"test ! -f {segment_path} && gzip < %p > {segment_path}",
        restore_command=f"gunzip < {segment_path} > %p",
    )
    postgres.stop()
    postgres.start()
    postgres.wait_for_listener()


def archive_current_segment(postgres):
    """Switch the WAL segment, as `archive_timeout` does, and wait until it is archived."""
    segment_name = postgres.select_value("SELECT pg_walfile_name(pg_switch_wal())")
    query = "SELECT last_archived_wal >= %s FROM pg_stat_archiver"
    wait_until(lambda: postgres.select_value(query, segment_name))


def recover_base_backup(postgres, base_directory, target_time):
    postgres.stop()
    shutil.rmtree(postgres.data_directory)
    base_directory.rename(postgres.data_directory)
    (postgres.data_directory / "recovery.signal").touch()
    postgres.append_settings(recovery_target_time=target_time, recovery_target_action="promote")
    postgres.start()
    replace_epochs(postgres)
    postgres.wait_for_listener()


def test_dump_and_media_copy_restore_sales_and_photos(deployment, owner, tmp_path):
    workload = Workload(owner)
    workload.send_sale_with_proof()
    workload.send_woocommerce_order()
    dump_path = dump_database(deployment.postgres)
    copy_media(deployment.media_directory, tmp_path)
    shutil.rmtree(deployment.media_directory)

    restore_dump(deployment.postgres, dump_path)
    copy_media(tmp_path, deployment.media_directory)

    workload.send_website_order()
    workload.assert_stored_once()


def test_cursor_from_before_restore_expires(deployment, owner):
    dump_path = dump_database(deployment.postgres)
    create_sale(owner)
    cursor = read_json(owner.get("/changes"))["nextCursor"]

    restore_dump(deployment.postgres, dump_path)
    # The restored revision reaches the cursor's, so only the epoch reveals the restore.
    sale = create_sale(owner)

    assert get_error(owner.get("/changes", params={"cursor": cursor})) == (410, "cursor_expired")
    assert [order["id"] for order in list_orders(owner)] == [sale["id"]]


def test_point_in_time_recovery_restores_sales_after_base_backup(deployment, owner, tmp_path):
    postgres = deployment.postgres
    base_directory = postgres.directory / "base"
    enable_archiving(postgres)
    workload = Workload(owner)
    with workload.run_clients():
        workload.wait_for_orders(10)
        postgres.run_tool("pg_basebackup", "--checkpoint=fast", f"--pgdata={base_directory}")
        workload.wait_for_orders(10)
    workload.send_sale_with_proof()
    copy_media(deployment.media_directory, tmp_path)
    target_time = postgres.select_value("SELECT now()::text")
    postgres.execute("DELETE FROM business")
    shutil.rmtree(deployment.media_directory)
    archive_current_segment(postgres)

    recover_base_backup(postgres, base_directory, target_time)
    copy_media(tmp_path, deployment.media_directory)

    workload.assert_stored_once()
