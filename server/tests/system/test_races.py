from concurrent.futures import ThreadPoolExecutor

from dev.deployment import run_worker, wait_until
from tests.support.assertions import list_files
from tests.system.clients import Phone

INSTALL_COUNT = 100


def test_concurrent_uploads_of_one_record_store_it_once(phone, clip_directory):
    with ThreadPoolExecutor(8) as executor:
        status_codes = list(executor.map(lambda _: phone.send_feedback(id="same").status_code, range(8)))

    assert sorted(status_codes) == [200] * 7 + [201]
    assert len(list_files(clip_directory / phone.install_id)) == 1


def test_concurrent_registrations_of_one_install_all_succeed(server):
    phone = Phone(server.url)

    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: phone.post_json("/installs", phone.credentials), range(8)))

    assert {response.status_code for response in responses} == {200}


def test_uploads_that_race_a_deletion_leave_nothing(environment, phone, database, clip_directory):
    with run_worker(environment), ThreadPoolExecutor(8) as executor:
        phone.send_feedback()
        wait_until(lambda: database.count_processed_feedback(phone))
        uploads = [executor.submit(phone.send_feedback) for _ in range(60)]
        uploads[8].result()
        phone.wait_for_deletion()

    assert {upload.result().status_code for upload in uploads} <= {201, 410}
    assert phone.install_id not in database.dump()
    assert not (clip_directory / phone.install_id).exists()


def test_a_killed_worker_loses_no_upload_and_no_deletion(environment, server, database, clip_directory):
    phones = [Phone(server.url).register() for _ in range(INSTALL_COUNT)]
    deleted_phones, retained_phones = phones[::2], phones[1::2]

    def send_requests(phone):
        phone.send_feedback().raise_for_status()
        if phone in deleted_phones:
            phone.request_deletion().raise_for_status()

    with ThreadPoolExecutor(4) as executor, run_worker(environment):
        list(executor.map(send_requests, phones[: INSTALL_COUNT // 2]))
        wait_until(lambda: database.count_processed_feedback(retained_phones[0]))
        requests_during_kill = executor.map(send_requests, phones[INSTALL_COUNT // 2 :])
        next(requests_during_kill)
    list(requests_during_kill)
    with run_worker(environment):
        for phone in deleted_phones:
            phone.wait_for_deletion()
        wait_until(lambda: all(database.count_processed_feedback(phone) for phone in retained_phones))

    dump = database.dump()
    assert [phone for phone in phones if phone.install_id in dump] == retained_phones
    assert [phone for phone in phones if list_files(clip_directory / phone.install_id)] == retained_phones
