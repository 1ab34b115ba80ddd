import subprocess
from pathlib import Path
from zipfile import ZipFile

SERVER_DIRECTORY = Path(__file__).parents[1]


def test_wheel_holds_the_whole_package_and_nothing_else(tmp_path):
    command = ["poetry", "build", "--format=wheel", f"--output={tmp_path}", "--quiet"]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)

    (wheel_path,) = tmp_path.glob("*.whl")
    with ZipFile(wheel_path) as wheel:
        packaged_paths = {name for name in wheel.namelist() if ".dist-info/" not in name}

    assert packaged_paths == {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "kerbnote").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts
    }
